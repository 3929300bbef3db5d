/** Operates the app in `page` as a user would, and the simulator through devControls. */
export function createAppDriver(page) {
  async function callControl(controlName, ...args) {
    await page.waitForFunction(() => Boolean(window.devControls));
    return page.evaluate(
      call => window.devControls[call.controlName](...call.args),
      { controlName, args },
    );
  }

  function getRow(title) {
    return page
      .getByTestId(/^alert-row-/)
      .filter({ hasText: title, visible: true });
  }

  function pressButton(name) {
    return page.getByRole('button', { name, exact: true }).last().click();
  }

  return {
    page,
    callControl,
    getRow,
    pressButton,
    openTab: name => page.getByRole('tab', { name }).click(),
    waitForText: text =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),

    async submitPairingForm({ url, token }) {
      await pressButton('Enter manually');
      await page.getByLabel('Server URL').fill(url);
      await page.getByLabel('Pairing token').fill(token);
      await pressButton('Submit');
    },

    /** Drags a row sideways and leaves the mouse button down. */
    async dragRow(title, distance) {
      await getRow(title).hover();
      const { x, y, width, height } = await getRow(title).boundingBox();
      await page.mouse.down();
      await page.mouse.move(x + width / 2 + distance, y + height / 2, {
        steps: 12,
      });
    },
  };
}
