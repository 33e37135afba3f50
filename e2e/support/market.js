import { button } from './app.js';

// Its accessible name goes on with its caption.
export const menuRow = (page, title) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) });

export const confirm = (page, answer) =>
  button(page.getByRole('dialog').last(), answer).click();
