const isApiCall = url => !url.pathname.startsWith('/app');

// The page's own files still load, as an installed app's do. Gives the way back.
export const cutOffApi = async page => {
  await page.route(isApiCall, route => route.abort());
  return () => page.unroute(isApiCall);
};

// Answers reach the device's storage up to a second after the screen.
export const keptOnDevice = (page, words) =>
  page.waitForFunction(
    wanted => localStorage.getItem('answers')?.includes(wanted),
    words,
  );

// A return to the foreground reloads the screen, and so causes a new write.
export const allKeptOnDevice = async page => {
  const now = await page.evaluate(() => Date.now());
  await page.dispatchEvent('body', 'visibilitychange');
  await page.waitForFunction(
    since => JSON.parse(localStorage.getItem('answers'))?.timestamp >= since,
    now,
  );
};

export const failApi = page =>
  page.route(isApiCall, route =>
    route.fulfill({ status: 500, json: { code: 'server_error' } }),
  );
