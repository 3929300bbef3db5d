/** Returns an array that collects the page's exceptions, console errors and warnings. */
export function recordPageErrors(page) {
  const pageErrors = [];
  page.on('pageerror', error => pageErrors.push(error.stack));
  // Chromium also logs each failed request as a console error.
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      pageErrors.push(message.text());
    }
  });
  return pageErrors;
}
