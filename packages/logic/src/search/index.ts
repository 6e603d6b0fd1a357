export {
  adoptBlock,
  blocksOf,
  SEARCHED_ENTITIES,
  SEARCHED_FIELDS,
  type Block,
  type SearchedEntity,
} from './blocks';
export * from './excerpt';
export * from './librarySearch';
export * from './matching';
export { searchForm } from './searchForm';
export { blockOfText, textOfBlock } from './storedBlocks';
export { parseQuery, type Term } from './terms';
export { indexBooks, isIndexedAlike, wordStartsOf } from './wordIndex';
