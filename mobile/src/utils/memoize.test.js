import { memoizeResults } from './memoize';

function listComputedArguments(calledArguments, maxEntryCount) {
  const computedArguments = [];
  const recordArgument = memoizeResults((argument) => computedArguments.push(argument), maxEntryCount);
  calledArguments.forEach((argument) => recordArgument(argument));
  return computedArguments;
}

it('computes once for repeated arguments', () => {
  expect(listComputedArguments(['a', 'b', 'a'], 2)).toEqual(['a', 'b']);
});

it('evicts the oldest entry past maxEntryCount', () => {
  expect(listComputedArguments(['a', 'b', 'c', 'b', 'a'], 2)).toEqual(['a', 'b', 'c', 'a']);
});
