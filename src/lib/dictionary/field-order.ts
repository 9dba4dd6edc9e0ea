/** Orders `items` by `fieldOrder`. Items of other fields follow in their given order. */
export function sortByFieldOrder<Item>(
  items: readonly Item[],
  fieldOrder: readonly string[],
  getFieldId: (item: Item) => string,
): Item[] {
  function getFieldIndex(item: Item): number {
    const index = fieldOrder.indexOf(getFieldId(item));
    return index === -1 ? fieldOrder.length : index;
  }
  return [...items].sort((left, right) => getFieldIndex(left) - getFieldIndex(right));
}
