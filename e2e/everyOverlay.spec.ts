import { createRequire } from 'node:module';
import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { furnish, linkTo } from './support/furnish';
import { expectLegible, expectNoRawKeys } from './support/legibility';

// Playwright loads the app's files as CommonJS.
const { ca } = createRequire(import.meta.url)('../apps/mobile/src/locales/ca');
const { booking, community, desk, preferences, profile, shop, staff } = ca;

/** For each screen, what its sheets and dialogs are opened with. A list opens one from another. */
const OPENERS: Record<'member' | 'staff', Record<string, (string | string[])[]>> = {
  member: {
    'classes/:id': [booking.action.cancel],
    bookings: [[booking.feed.title, booking.feed.revoke]],
    profile: [community.avatar.change, profile.deletion.action],
    preferences: [preferences.leave.everywhere.action],
    shop: [shop.buyNamed.replace('{{product}}', 'Anual')],
    'posts/:id': [community.action.delete],
  },
  staff: {
    'staff/classes/:id': [
      staff.extend.title,
      staff.cancel.title,
      staff.roster.add,
      ['Montserrat', staff.roster.remove],
    ],
    'staff/announce': [staff.announce.oneClass],
    'staff/members/:id': [
      desk.refund.action,
      desk.account.email.action,
      desk.account.promote.action,
      desk.account.reset.action,
      desk.account.erase.action,
    ],
    'staff/posts': [community.decision.keepVisible.action],
    'staff/catalog': [desk.catalog.addProduct, desk.catalog.addDiscipline],
    'staff/doors': [desk.doors.add, desk.doors.revoke],
  },
};

function control(scope: Locator, name: string) {
  return scope.getByRole('button', { name }).or(scope.getByRole('radio', { name })).first();
}

/** An overlay is a dialog once it has faded in, and for as long as none lies over it. */
async function inspect(page: Page, scope: Locator, [name = '', ...inner]: string[]) {
  await control(scope, name).click();
  const opened = page.locator('[aria-modal]').last();
  await expect(opened, name).toHaveRole('dialog');
  await expectNoRawKeys(page, name);
  await expectLegible(page, name, '[role=dialog]');
  if (inner.length > 0) {
    await inspect(page, opened, inner);
    await expect(opened, name).toHaveRole('dialog');
  }

  const count = await page.locator('[aria-modal]').count();
  await page.keyboard.press('Escape');
  await expect(page.locator('[aria-modal]'), name).toHaveCount(count - 1);
}

// In one language and at one width, the tightest, since the frames are the same in all.
for (const role of ['member', 'staff'] as const) {
  test(`every ${role} sheet and dialog reads well in Catalan at 320`, async ({ center, open }) => {
    const { ids, [role]: person } = await furnish(center);
    await person.call('PATCH /me', { locale: 'ca' });
    await person.call('POST /me/calendar-feed');
    const page = await open(person, undefined, { viewport: { width: 320, height: 640 } });
    for (const [path, openers] of Object.entries(OPENERS[role])) {
      await page.goto(linkTo(path, ids));
      for (const opener of openers) await inspect(page, page.locator('#root'), [opener].flat());
    }
  });
}
