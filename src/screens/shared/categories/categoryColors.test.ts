import { buildCategory } from '../../../../test/builders';
import { CATEGORY_COLORS } from '../../../theme/tokens';
import { fillCategoryColors, getNextCategoryColor } from './categoryColors';

const [GREEN, BLUE, AMBER] = CATEGORY_COLORS;
const buildCategories = (colours) => colours.map((colour) => buildCategory({ colour }));

it('gives a new category the first unused colour', () => {
  expect(getNextCategoryColor(buildCategories([GREEN.toLowerCase(), AMBER]))).toBe(BLUE);
});

it('repeats the palette once every colour is used', () => {
  expect(getNextCategoryColor(buildCategories([...CATEGORY_COLORS, GREEN]))).toBe(BLUE);
});

it('shows categories without a colour in unused colours', () => {
  const categories = fillCategoryColors(buildCategories([undefined, GREEN, undefined]));
  expect(categories.map((category) => category.colour)).toEqual([BLUE, GREEN, AMBER]);
});
