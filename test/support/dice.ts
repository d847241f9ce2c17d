import { hash } from 'node:crypto';

export type Dice = ReturnType<typeof createDice>;

/** The same seed gives the same rolls. */
export function createDice(...seed: (string | number)[]) {
  let rolls = 0;
  const roll = () => hash('md5', [...seed, rolls++].join(), 'buffer').readUInt32BE() / 2 ** 32;
  const between = (min: number, max: number) => min + roll() * (max - min);
  const whole = (min: number, max: number) => Math.floor(between(min, max + 1));
  return {
    between,
    whole,
    chance: (share: number) => roll() < share,
    pick: <Choice>(choices: readonly Choice[]) => choices[whole(0, choices.length - 1)] as Choice,
  };
}
