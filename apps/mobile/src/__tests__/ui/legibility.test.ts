import * as fc from 'fast-check';

import { colors } from '@constants/theme';
import { initialsOf } from '@utils/initials';
import { contrast, shadesOf } from '@utils/shades';

const AA = 4.5;

it('measures contrast as WCAG does', () => {
  expect(contrast('#FFFFFF', '#000000')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

it.each(['brand', 'success', 'warning', 'danger', 'info', 'accent', 'neutral'])(
  'keeps text readable in the %s tone',
  (tone) => {
    expect(contrast(colors.white, colors[tone])).toBeGreaterThanOrEqual(AA);
    expect(contrast(colors[`${tone}-soft`], colors[`${tone}-ink`])).toBeGreaterThanOrEqual(AA);
    expect(contrast(colors.canvas, colors[`${tone}-ink`])).toBeGreaterThanOrEqual(AA);
  },
);

it('keeps text readable in any colour that staff give a discipline', () => {
  const anyColor = fc
    .integer({ min: 0, max: 0xffffff })
    .map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(anyColor, (color) => {
      const { soft, ink } = shadesOf(color);
      return [soft, colors.white, colors['neutral-soft']].every(
        (ground) => contrast(ground, ink) >= AA,
      );
    }),
    { seed: 4, examples: [['#FFFFFF'], ['#FFFF00'], ['#000000']] },
  );
});

it.each([
  ['Núria A.', 'NA'],
  ['  àlex  de la Rosa ', 'ÀR'],
  ['A\u0300lex', 'À'],
  ['🥋 Pau', '🥋P'],
])('writes the avatar of "%s" as %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
