import { expect, test } from 'vitest';
import { firstName } from './names';

test.each([
  ['Asha Rao', 'Asha'],
  ['Rekha', 'Rekha'],
  ['Om Prakash', 'Om'],
  ['K. S. Ramesh', 'Ramesh'],
  ['K S Ramesh Iyer', 'Ramesh'],
  ['A.P.J.Abdul Kalam', 'Abdul'],
  ['Ramesh.K', 'Ramesh'],
  ['Raj.Sharma', 'Raj'],
  ['Dr. Meera Nair', 'Meera'],
  ['Mohd Irfan Khan', 'Irfan'],
  ['Sk. Rahim Ali', 'Rahim'],
  ["D'Arcy Lobo", "D'Arcy"],
  ['राम कुमार', 'राम'],
  ['श्रीमती आशा राव', 'आशा'],
  ['के. एस. रमेश', 'रमेश'],
  ['எஸ். ஜானகி', 'ஜானகி'],
  ['A. K.', 'A'],
  ['', ''],
])('%j is known to strangers as %j', (name, known) => expect(firstName(name)).toBe(known));
