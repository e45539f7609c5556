import { useAction } from '../../hooks/useAction';
import { useCreateBlockMutation, useDeleteBlockMutation } from './blockApi';

/** `person` is `{ id, name }`. Returns `[blockPerson, isBlocking]`; `blockPerson` asks first. */
export function useBlockPerson(person, { onBlocked } = {}) {
  const [createBlock] = useCreateBlockMutation();

  async function blockPerson() {
    await createBlock(person.id).unwrap();
    onBlocked?.();
  }

  return useAction(blockPerson, {
    confirmation: {
      title: `Block ${person.name}?`,
      message:
        'They will not be able to message you, and you will not see their posts, comments, listings or group messages. We will not tell them.',
      confirmLabel: 'Block',
      isDestructive: true,
    },
    successMessage: `${person.name} is blocked`,
  });
}

export function useUnblockPerson(person) {
  const [deleteBlock] = useDeleteBlockMutation();
  return useAction(() => deleteBlock(person.id).unwrap(), { successMessage: `${person.name} is unblocked` });
}
