import { useSheets } from '../../components/sheets/SheetProvider';
import { announceSuccess } from '../../components/toasts';
import { useAction } from '../../hooks/useAction';
import { useCreateReportMutation } from './moderationApi';

// A manager reads the label as the report's reason.
const REASON_OPTIONS = [
  { label: 'Spam or advertising', description: 'Repeated, or promotes a business', icon: 'bullhorn-outline' },
  { label: 'Scam or misleading', description: 'Untrue, or after people’s money', icon: 'alert-outline' },
  {
    label: 'Offensive or harassing',
    description: 'Hateful, explicit or aimed at someone',
    icon: 'emoticon-angry-outline',
  },
  { label: 'Shares private details', description: 'About someone who did not agree', icon: 'lock-outline' },
  {
    label: 'Against building rules',
    description: 'Unsafe, illegal or not allowed here',
    icon: 'office-building-outline',
  },
  { label: 'Something else', description: 'Management should take a look', icon: 'flag-outline' },
].map((option) => ({ ...option, value: option.label }));

/** Returns `[reportTarget, isReporting]`; `reportTarget` asks for a reason first. */
export function useReportTarget({ targetType, id }) {
  const { chooseOption } = useSheets();
  const [createReport] = useCreateReportMutation();

  return useAction(async () => {
    const reason = await chooseOption({
      title: `What is wrong with this ${targetType}?`,
      options: REASON_OPTIONS,
    });
    if (reason) {
      await createReport({ targetType, targetId: id, reason }).unwrap();
      announceSuccess('Reported anonymously. Thank you.');
    }
  });
}
