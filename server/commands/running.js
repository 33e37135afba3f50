// What the commands that keep a server running have in common.

export const announce = ({ address, newOperatorPassword }) => {
  console.log(
    `App      ${address}/app/\nConsole  ${address}/console/\nAPI      ${address}/openapi.json`,
  );
  if (newOperatorPassword) {
    console.log(
      `\nThe operator's password, shown only this once: ${newOperatorPassword}`,
    );
  }
};

// Requests under way are answered first. A second signal ends the process at once.
export const stopOnSignal = stop => {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => stop().then(() => process.exit(0)));
  }
};
