import { expect, test } from 'vitest';
import { describeCrash } from './crash-report';

test('keeps the frames of a Hermes stack, and nothing of a message that looks like one', () => {
  const error = new TypeError('Bad address\n    at Asha (flat:4:560038)');
  error.stack = `TypeError: ${error.message}
    at JobScreen (address at index.android.bundle:1:48213)
    at async load (http://localhost/app.js:12:7)`;

  expect(describeCrash(error)).toEqual({
    errorName: 'TypeError',
    frames: ['JobScreen:1:48213', 'load:12:7'],
  });
});

test('tells nothing of a thrown text or a free-form name', () => {
  expect(describeCrash('asha@example.com')).toEqual({ errorName: 'NotAnError', frames: [] });
  expect(describeCrash(Object.assign(new Error(), { name: 'Flat 4' })).errorName).toBe('Error');
});
