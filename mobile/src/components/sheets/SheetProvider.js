import { createContext, useContext, useMemo, useRef, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { Sheet } from './Sheet';
import { SheetContent } from './SheetContent';
import { ConfirmationPrompt, OptionsPrompt } from './sheetPrompts';

const SheetsContext = createContext(null);

/**
 * Returns two prompts. Each resolves after its sheet has gone, so the caller can open a system picker next.
 *
 * - `confirmAction({ title, message, confirmLabel, cancelLabel?, isDestructive? })` resolves to a boolean.
 * - `chooseOption({ title, options: [{ value, label, description?, icon?, tone? }], selectedValue? })`
 *   resolves to a value, or to null when dismissed.
 */
export function useSheets() {
  return useContext(SheetsContext);
}

export function SheetProvider({ children }) {
  const [prompt, setPrompt] = useState(null);
  const [isVisible, setIsVisible] = useState(false);
  const resultRef = useRef(null);
  const lastPromptRef = useRef(Promise.resolve());

  const sheets = useMemo(() => {
    function showPrompt(Component, props) {
      Keyboard.dismiss();
      return new Promise((resolve) => {
        setPrompt({ Component, props, resolve });
        setIsVisible(true);
      });
    }

    // Prompts are queued: replacing one would leave it unresolved, and on iOS pass its result to the next.
    function enqueuePrompt(Component, props) {
      lastPromptRef.current = lastPromptRef.current.then(() => showPrompt(Component, props));
      return lastPromptRef.current;
    }

    return {
      confirmAction: (props) => enqueuePrompt(ConfirmationPrompt, props).then(Boolean),
      chooseOption: (props) => enqueuePrompt(OptionsPrompt, props),
    };
  }, []);

  function resolvePrompt() {
    prompt.resolve(resultRef.current);
  }

  function closePrompt(result) {
    resultRef.current = result;
    setIsVisible(false);
    // Android closes a modal at once and has no `onDismiss`.
    if (Platform.OS === 'android') {
      resolvePrompt();
    }
  }

  return (
    <SheetsContext value={sheets}>
      {children}
      {prompt && (
        <Sheet
          title={prompt.props.title}
          isVisible={isVisible}
          onClose={() => closePrompt(null)}
          onDismiss={resolvePrompt}
        >
          <SheetContent>
            <prompt.Component {...prompt.props} onAnswer={closePrompt} />
          </SheetContent>
        </Sheet>
      )}
    </SheetsContext>
  );
}
