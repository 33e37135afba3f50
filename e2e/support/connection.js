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
