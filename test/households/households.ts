import familyExpected from '../fixtures/cases/family.expected.json';
import freelancerExpected from '../fixtures/cases/freelancer.expected.json';
import renterExpected from '../fixtures/cases/renter.expected.json';
import { FAMILY } from './family';
import { FREELANCER } from './freelancer';
import { RENTER } from './renter';

/** The plans of fixtures/cases, each with the reference figures for `today` and its scenarios. */
export const HOUSEHOLDS = [
  { name: 'renter', plan: RENTER, expected: renterExpected },
  { name: 'family', plan: FAMILY, expected: familyExpected },
  { name: 'freelancer', plan: FREELANCER, expected: freelancerExpected },
];
