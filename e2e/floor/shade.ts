// A shade sail, from an empty site measure to its cloths.
import { expect } from '../fixtures';
import { addProject, clearToast } from './steps';

const inMetres = (text) =>
  Object.fromEntries(
    text.split(' ').map((each) => {
      const [name, metres] = each.split('=');
      return [name.length > 1 ? name : `Height of ${name}`, `${metres} m`];
    }),
  );

export const SHADE = {
  async 'a shade sail'(app, look) {
    const lookAt = async (words, state) => {
      await app.text(words).scrollIntoViewIfNeeded();
      await look(state);
    };
    await addProject(app, 'Courtyard shade');
    await app.press('Make panels');
    await app.press('Shade sail');
    await lookAt('Waiting for AB', 'shade-empty');
    await app.fill(inMetres('AB=5.2 BC=4.1 CD=5.8 AD=3.9 AC=6.7 BD=6.9 A=2.4 B=3.4 C=2.5 D=3.5'));
    await expect(app.text(/^The survey does not close$/)).toBeVisible();
    await lookAt('They are level', 'shade-open');
    await app.press('They are level');
    await expect(app.text(/^\d+ panels/)).toBeVisible();
    await lookAt('Stretch across', 'shade-made');
    await app.press('Show the twist');
    await app.press('More');
    await lookAt('Patch layers', 'shade-twist');
    await app.press('Show the plan');

    await app.choose('5');
    await app.choose('Taped');
    await app.fill(
      inMetres('AB=5.099 BC=4.387 CD=5.120 DE=5.036 AE=4.301 AC=7.632 BD=7.434 CE=8.3 AD=7.514 BE=7.649'),
    );
    await app.fill(inMetres('A=2.5 B=3.5 C=2.5 D=3.6 E=3'));
    await lookAt(/^Measure CE again/, 'shade-suspect');
    await app.fill(inMetres('CE=8.016'));
    await app.save();
    await expect(app.button('Change Shade sail')).toBeVisible();
    await clearToast(app);
    await look('shade-assembled');
  },
};
