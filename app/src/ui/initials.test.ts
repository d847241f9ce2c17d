import { expect, test } from 'vitest';
import { initialsOf } from './initials';

test.each([
  ['priya sharma', 'PS'],
  ['  Ravi ', 'R'],
  ['A.P.J. Abdul Kalam', 'AK'],
  ['🌼 Meena (Didi)', 'MD'],
  ['Élodie Roy', 'ÉR'],
  ['प्रिया शर्मा', 'प्रि'],
  ['முருகன்', 'மு'],
  ['ಶ್ರೀಧರ', 'ಶ್ರೀ'],
  ['عائشہ خان', 'ع'],
  ['🌼', ''],
])('%s has the initials "%s"', (name, initials) => expect(initialsOf(name)).toBe(initials));
