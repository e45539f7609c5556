import { openLink } from '../../components/links';

/** Users type their own address, so it is encoded: a `?` in it would otherwise add headers to the draft. */
export function startEmail(address) {
  return openLink(`mailto:${encodeURIComponent(address).replace('%40', '@')}`);
}
