import { buildCategory, buildSpend, TODAY } from '../../../test/builders';
import { validateEnteredCategory, validateEnteredSpend } from './entryRules';

describe('an entered spend', () => {
  const futureSpend = buildSpend({ date: '2027-01-08' });

  it('may be dated today', () => {
    expect(validateEnteredSpend(buildSpend(), TODAY)).toEqual([]);
  });

  it('may not be dated tomorrow', () => {
    expect(validateEnteredSpend(futureSpend, TODAY)).toEqual([
      { field: 'date', reason: 'futureDate' },
    ]);
  });

  it('may keep the future date that it was imported with', () => {
    expect(validateEnteredSpend(futureSpend, TODAY, futureSpend)).toEqual([]);
  });
});

describe('an entered category', () => {
  const stored = buildCategory({ name: 'Eating out' });

  it('may not repeat a name in another case or spacing', () => {
    expect(validateEnteredCategory({ id: 'new', name: 'eating  OUT' }, [stored])).toEqual([
      { field: 'name', reason: 'duplicateName' },
    ]);
  });

  it('may change the case of its own name', () => {
    expect(validateEnteredCategory({ ...stored, name: 'Eating Out' }, [stored])).toEqual([]);
  });

  it('may keep the duplicate name that it was imported with', () => {
    expect(validateEnteredCategory(stored, [{ ...stored, id: 'other' }, stored])).toEqual([]);
  });
});
