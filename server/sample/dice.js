import { randomInt, randomLcg, randomNormal } from 'd3-random';

// The same seed always gives the same rolls.
export const createDice = seed => {
  const fraction = randomLcg(seed);
  const normal = randomNormal.source(fraction)();
  const below = randomInt.source(fraction);
  const whole = (min, max) => below(min, max + 1)();
  return {
    fraction,
    whole,
    between: (min, max) => min + fraction() * (max - min),
    around: (mean, spread) => mean + normal() * spread,
    chance: share => fraction() < share,
    pick: choices => choices[whole(0, choices.length - 1)],
  };
};
