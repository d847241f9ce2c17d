import { register, updateMe, type User } from '@oddjobs/core/api/accounts';
import { email } from '@oddjobs/core/fields/person';
import { problem } from '@oddjobs/core/fields/problems';
import * as z from 'zod';
import { adultBirthday } from '../accounts/adult-birthday';

export const isNewEmail = (me: User, typed: string) => email.safeParse(typed).data !== me.email;

/** The password is needed, and sent, only with a new email. */
export const detailsSchema = (me: User, now: () => Date) =>
  register.body
    .pick({ name: true, email: true, phone: true })
    .extend({ birthday: adultBirthday(now), photoUrl: updateMe.body.shape.photoUrl, password: z.string() })
    .refine((details) => !isNewEmail(me, details.email) || details.password !== '', {
      path: ['password'],
      ...problem('passwordRequired'),
    })
    .transform(({ password, ...details }) =>
      isNewEmail(me, details.email) ? { ...details, password } : details,
    );

export const typedDetails = ({ photoUrl, name, email, phone, birthday }: User) => ({
  photoUrl: photoUrl ?? undefined,
  name,
  email,
  password: '',
  phone,
  birthday: birthday?.split('-').reverse().join('/') ?? '',
});
