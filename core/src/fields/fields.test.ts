import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { decimalRupees, formatRupees } from '../money';
import { pricePaise, tipPaise, typedRupees } from './amount';
import { bankDetails, transferReference } from './bank';
import { email, name, newPassword, phone, resetCode, typedBirthday } from './person';
import { optionalText, text } from './text';

/** What a field makes of an input: its value, or the code of its problem. */
const read = (field, input) => {
  const { data, error } = field.safeParse(input);
  return error ? error.issues[0].message : data;
};

const reads = (field, rows) =>
  test.each(rows)('gives %j for %j', (expected, inputs) => {
    for (const input of inputs) expect(read(field, input), JSON.stringify(input)).toEqual(expected);
  });

describe('a typed amount', () => {
  reads(typedRupees, [
    [1_500_00, ['1500', '1,500', ' 1500 ', '1 500', '1, 500', '1500.', '1500.0', '1,500.00', '01500']],
    [1_500_00, ['₹ 1500', '₹1,500', '₨ 1500', 'Rs. 1,500/-', 'Rs.1500', 'RS 1500 /-', 'INR 1500', '1500/=']],
    [1_500_00, ['1500rs', '1500 Rs.', '1500₹', '1500 rupees', 'Rupees 1,500 only', 'Rs. 1,500/- only']],
    [1_500_00, ['१५००', 'रु. १,५००', '1500 रुपये', '১৫০০', '௧௫௦௦', '೧೫೦೦', '۱۵۰۰', '\u200e1500\u200f']],
    [1_00_000_00, ['1,00,000', '100,000', '1 00 000']],
    [102410, ['1024.10', '1024.1', '1,024.10/-']],
    ['amountRequired', ['', '  ', '₹', 'Rs. /-', undefined]],
    ['amountDecimals', ['1.500', '1.500,00', '1.00.000', '500.999']],
    ['amountCommas', ['15,00', '1,5', '1500,', ',500', '1,0000', '10,00,00']],
    ['amountNotANumber', ['1e3', '2k', '1 lakh', '500-600', '$500', '0x10', 'Infinity', '.', '9'.repeat(50)]],
    ['amountNegative', ['-500', '₹ -500', '−500', '-₹500']],
  ]);

  test('is read back exactly from whatever the app or a bank writes', () => {
    const writers = [formatRupees, decimalRupees, (paise) => (paise / 100).toLocaleString('en-US')];
    fc.assert(
      fc.property(fc.nat(10_00_000_00), fc.constantFrom(...writers), (paise, write) => {
        expect(read(typedRupees, write(paise))).toBe(paise);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('a price', () => {
  reads(pricePaise, [
    [100_00, [100_00]],
    [1_00_000_00, [1_00_000_00]],
    ['priceRange', [99_99, 1_00_000_01, 500_00.5, '50000', null]],
  ]);
});

describe('a tip on ₹500', () => {
  reads(tipPaise(500_00), [
    [0, [0]],
    [500_00, [500_00]],
    ['tipRange', [-1, 500_01, 0.5]],
  ]);
});

describe('a phone number', () => {
  reads(phone, [
    ['+919876543210', ['9876543210', '98765 43210', '098765 43210', '98765–43210', '987.654.3210']],
    ['+919876543210', ['+91-98765-43210', '919876543210', '0091 98765 43210', '+ 91 98765 43210']],
    [
      '+919876543210',
      ['(+91) 98765 43210', '+91 (0) 98765 43210', '९८७६५ ४३२१०', '\u202a+91 98765 43210\u202c'],
    ],
    ['+919198765432', ['91987 65432']],
    ['+918022223333', ['080-2222 3333']],
    ['+971501234567', ['+971 50 123 4567']],
    ['phoneRequired', ['', ' ', undefined]],
    ['phoneInvalid', ['98765 4321', '98765 432101', '12345678', '1800 123 4567', '0000000000', '112']],
    ['phoneInvalid', ['98765 43210, 91234 56789', 'call 9876543210', '+999 98765 43210']],
  ]);
});

describe('a name', () => {
  test.each([
    'Rekha',
    'A. P. J. Abdul Kalam',
    "Maria D'Souza",
    'D’Cruz',
    'आशा राव',
    'மு. கனிமொழி',
    'عائشہ',
    'അര്\u200dജുന്\u200d',
  ])('%s is kept as typed', (typed) => expect(read(name, ` ${typed} `)).toBe(typed));

  reads(name, [
    ['nameRequired', ['', '   ', '\u200b', '\u00a0\n', null]],
    ['nameTooLong', ['a'.repeat(101)]],
  ]);
});

describe('an email', () => {
  reads(email, [
    ['asha.rao@example.co.in', ['Asha.Rao@Example.co.in ', '\u200e ASHA.RAO@EXAMPLE.CO.IN']],
    ["d'souza+jobs@example.com", ["D'Souza+jobs@example.com"]],
    ['emailRequired', ['', ' ']],
    ['emailInvalid', ['asha', 'asha@gmail', 'asha@gmail,com', 'asha rao@gmail.com', 'a@b.in\nbcc: c@d.in']],
  ]);
});

describe('a new password', () => {
  reads(newPassword, [
    [' mango  ', [' mango  ']],
    ['🥭'.repeat(128), ['🥭'.repeat(128)]],
    ['passwordLength', ['1234567', '🥭'.repeat(7), 'a'.repeat(129)]],
  ]);
});

describe('a reset code', () => {
  reads(resetCode, [
    ['01234567', ['0123 4567', ' 0123-4567\n', '०१२३४५६७']],
    ['resetCodeFormat', ['0123456', '012345678', 'O1234567']],
  ]);
});

describe('a typed birthday', () => {
  reads(typedBirthday, [
    ['1990-08-05', ['05/08/1990', '5/8/1990', '5-8-1990', '05.08.1990', '5 8 1990', '05 / 08 / 1990']],
    ['1990-08-05', ['05081990', '1990-08-05', '०५/०८/१९९०']],
    ['2000-02-29', ['29/2/2000']],
    [null, ['', '  ']],
    ['birthdayInvalid', ['5/8/90', '08/15/1990', '31/4/1990', '29/2/1900', '1/1/1899', '1990', '581990']],
  ]);
});

describe('bank details', () => {
  const upi = (upiId) => ({ method: 'upi', holderName: 'Ravi', upiId });
  const bank = (accountNumber, ifsc) => ({ method: 'bank', holderName: 'Ravi', accountNumber, ifsc });

  reads(bankDetails, [
    [upi('ravi.k-1@okhdfcbank'), [upi(' Ravi.K-1 @okHDFCbank')]],
    [bank('001234567890', 'HDFC0001234'), [bank('0012 3456-7890', 'hdfc 0001234')]],
    ['upiIdInvalid', [upi('9876543210'), upi('=1+1@ybl')]],
    ['accountNumberInvalid', [bank('12345678', 'HDFC0001234'), bank('1'.repeat(19), 'HDFC0001234')]],
    ['ifscInvalid', [bank('001234567890', 'HDFCO001234')]],
  ]);
});

describe('a transfer reference', () => {
  reads(transferReference, [
    ['412345678901', ['4123 4567 8901']],
    ['transferReferenceInvalid', ['41234567890', '']],
  ]);
});

describe('text of 2 to 5 characters', () => {
  const short = text({ min: 2, max: 5 }, 'nameRequired', 'nameTooLong');

  test.each(['<b>', `"it's`, '100%', '=1+1', '{{a}}', '👍👍👍👍👍', 'a\n\nb'])('%j stays as it is', (typed) =>
    expect(read(short, typed)).toBe(typed),
  );

  reads(short, [
    ['ab\ncd', ['ab\r\ncd', '  ab\ncd\n']],
    ['nameRequired', ['👍', ' a ', '\u200b\u200b']],
    ['nameTooLong', ['abcdef']],
    ['textUnreadable', ['a\0b', 'a\ud83d']],
  ]);

  test('passes the server exactly as the form left it', () => {
    const unit = fc.constantFrom('a', 'कि', '👍', ' ', '\r', '\n', '\u200d');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 7 }), (typed) => {
        const { success, data } = short.safeParse(typed);
        fc.pre(success);
        expect(read(short, data)).toBe(data);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('optional text', () => {
  reads(optionalText({ min: 0, max: 5 }, 'noteTooLong'), [
    [null, ['', ' \n', null, undefined]],
    ['noteTooLong', ['abcdef']],
  ]);
});
