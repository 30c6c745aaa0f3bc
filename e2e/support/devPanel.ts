import {expect} from '@playwright/test';

/** Returns the controls of a simulated phone. Each one opens the panel, acts and closes it again. */
export function getDevPanel(page) {
  const panel = page.locator('#dev-panel');
  const toggle = panel.getByRole('button', {name: 'Simulator'});

  async function runInPanel(action) {
    await toggle.click();
    await action();
    await toggle.click();
  }

  return {
    /** `distance` is `3.2 km`, `3.2 km back` or `50 m`. */
    drive: distance =>
      runInPanel(async () => {
        const button = panel.getByRole('button', {
          name: `Drive ${distance}`,
          exact: true,
        });
        await button.click();
        await expect(button).toBeEnabled();
      }),

    /** `label` names a checkbox or a radio button, such as `Airplane mode` or `While in use`. */
    setSetting: (label, isChecked = true) =>
      runInPanel(() => panel.getByLabel(label).setChecked(isChecked)),

    pressNotificationAction: title =>
      runInPanel(() => panel.getByRole('button', {name: title}).click()),
  };
}
