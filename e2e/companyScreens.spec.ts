import { activityFields, timingAt } from '@planner/core/schedule/testing/rows';
import { addDays } from '@planner/core/time/days';

import { fillCompanies } from '../scripts/demo/companies';
import { keyed, visitAt } from '../server/src/companies/testing/sampleCompany';
import { button, tab } from './testing/controls';
import { expect, signIn, switchTheme } from './testing/fixtures';
import { expectAccessible, screenshot } from './testing/inspect';
import { shown, test } from './testing/team';

const LOOKS = [
  { language: 'en', theme: 'dark', width: 390 },
  { language: 'es', theme: 'light', width: 320 },
] as const;

for (const { language, theme, width } of LOOKS) {
  test.describe(`in ${language}, ${theme}, at ${width} px`, () => {
    test.use({ language, viewport: { width, height: 844 } });

    test('the company screens are accessible', async ({ page, signUp, today, timeZone }) => {
      test.slow();
      const user = await signUp();
      await fillCompanies({ user, signUp, today, timeZone, locale: language });
      const { companyId } = (await user.rows('memberships')).find(({ role }) => role === 'admin')!;
      const [proposal] = (await user.api.companies.assignments({ companyId })).assignments;
      await signIn(page, user.email);
      if (theme === 'light') await switchTheme(page);

      const admin = `/companies/${companyId}`;
      async function inspect(name: string, awaited: RegExp) {
        await expect(shown(page, awaited).first()).toBeVisible();
        await screenshot(page, `companies-${name}-${language}`);
        await expectAccessible(page);
      }
      for (const [name, path, awaited] of [
        ['tab', '/companies', /Sample Home Care|Cuidados de Ejemplo/],
        ['unanswered', '/unanswered', /^(Accept|Aceptar)$/],
        ['updates', '/updates', /Bea Sample/],
        ['assignments', admin, /Bea Sample/],
        ['members', `${admin}?view=members`, /Bea Sample/],
        ['proposal', `/assignments/${proposal!.id}`, /Bea Sample/],
        ['editor', `/assign?id=${proposal!.id}`, /Bea Sample/],
        ['day', `${admin}?view=schedule&date=${addDays(today, 1)}`, /Bea Sample/],
      ] as const) {
        await page.goto(path);
        await inspect(name, awaited);
      }
      await tab(page, /^(Week|Semana)$/).click();
      await inspect('week', /Busy|Ocupado/);

      await page.goto(`/assign?copyOf=${proposal!.id}`);
      await button(page, /^(Also on|Otras fechas),/).click();
      await inspect('dates', /whole month|todo el mes/);
      await button(page, /^(Done|Listo)$/).click();
      await button(page, /^(People|Personas),/).click();
      await inspect('people', /^(Free|Libre)$/);

      await page.goto('/unanswered');
      await button(page, /^(Service|Servicio) · /).click();
      await inspect('offer', /^(Propose time|Proponer horario)$/);
    });
  });
}

for (const { people, width, inSight } of [
  { people: 25, width: 390, inSight: 3 },
  { people: 200, width: 1280, inSight: 10 },
]) {
  test(`a team of ${people} stays usable at ${width} px`, async ({
    team,
    day,
    signUp,
    openDevice,
  }) => {
    test.slow();
    const nameOf = (number: number) => `Person ${String(number).padStart(3, '0')}`;
    // The team starts with its admin and one worker, who sort first and last.
    for (let number = 2; number < people; number++) {
      const person = await signUp({ displayName: nameOf(number) });
      await person.api.companies.join(keyed({ code: await team.invite() }));
      const timing = timingAt(`${day}T${10 + (number % 5)}:00`, 90, { freq: 'daily' });
      await person.edit({ action: 'activity.create', id: 'own', fields: activityFields(timing) });
    }
    await team.assign(team.memberId, visitAt(`${day}T10:00`));
    const page = await openDevice(team.admin);
    await page.setViewportSize({ width, height: 844 });
    await page.goto(`/companies/${team.companyId}?view=schedule&date=${day}`);

    await expect(shown(page, `1–${inSight} of ${people}`)).toBeVisible();
    await button(page, 'Next people').click();
    await expect(shown(page, `${inSight + 1}–${2 * inSight} of ${people}`)).toBeVisible();
    await screenshot(page, `companies-day-${people}`);
    await tab(page, 'Week').click();
    const head = shown(page, nameOf(inSight + 1));
    const column = page.getByRole('group', { name: nameOf(inSight + 1) });
    await expect(head).toBeInViewport({ ratio: 1 });
    await expect(column).toBeInViewport();
    await screenshot(page, `companies-week-${people}`);

    await column.hover();
    await expect(async () => {
      await page.mouse.wheel(100_000, 0);
      await expect(shown(page, 'Wen Worker')).toBeInViewport({ ratio: 1, timeout: 1000 });
    }).toPass();
    await expect(page.getByRole('group', { name: 'Wen Worker' })).toBeInViewport();
    await expect.poll(() => page.getByRole('group').count()).toBeLessThan(5 * inSight);

    await page.getByLabel('Find a person').fill('person 007');
    await expect(page.getByRole('group', { name: 'Person 007' })).toBeInViewport();
    await expect(shown(page, 'Person 007')).toBeInViewport({ ratio: 1 });
    await page.getByLabel('Find a person').fill('wen');
    await page.getByRole('button', { name: /^Pending, .*Wen Worker$/ }).click();
    await expect(page).toHaveURL(/assignments\//);
  });
}
