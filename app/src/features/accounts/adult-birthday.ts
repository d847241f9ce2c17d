import { typedBirthday } from '@oddjobs/core/fields/person';
import { reject } from '@oddjobs/core/fields/problems';
import { birthdayProblem } from '@oddjobs/core/time';

/** A form's birthday, with the server's age check, so that every problem shows on the first submit. */
export const adultBirthday = (now: () => Date) =>
  typedBirthday.transform((birthday, context) => {
    const problem = birthday && birthdayProblem(birthday, now());
    return problem ? reject(context, problem) : birthday;
  });
