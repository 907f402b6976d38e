import { checkModel, IsListOf, IsMoney, IsQuantity, IsText, PartialOf } from '../src';

class Line {
  @IsQuantity() qty;
  @IsMoney() unitPrice;
}
class Order {
  @IsText({ max: 3 }) name;
  @IsListOf(Line, { max: 2, noun: 'line', optional: true }) lines;
}

it('trims text and counts code points', () => {
  expect(checkModel(Order, { name: ' 🚜🚜🚜 ' })).toEqual({ ok: true, value: { name: '🚜🚜🚜' } });
});

it('names every problem by its path', () => {
  const input = { name: 'a\u0000', extra: 1, lines: [{ qty: 1.0001, unitPrice: 1.5 }, 7] };
  expect(Object.keys(checkModel(Order, input).fields).sort()).toEqual([
    'extra',
    'lines.0.qty',
    'lines.0.unitPrice',
    'lines.1',
    'name',
  ]);
});

it('lets a change leave a required field out, but not blank it', () => {
  const Changes = PartialOf(Order);
  expect(checkModel(Changes, {}).ok).toBe(true);
  expect(checkModel(Changes, { name: ' ' }).fields).toEqual({ name: 'This is required.' });
  expect(checkModel(Changes, { name: null }).fields).toEqual({ name: 'This is required.' });
});
