const Panel = ({ title, action, children }) => (
  <section className="panel stack">
    {title && (
      <div className="spread">
        <h2>{title}</h2>
        {action}
      </div>
    )}
    {children}
  </section>
);

export default Panel;
