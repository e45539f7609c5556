import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { spacing } from '../../styles/tokens';

/** A Set of the views of the fields that show an error, or null outside a `FormScreen`. */
export const InvalidFieldsContext = createContext(null);

/** Returns the ref for a field's view. */
export function useInvalidFieldRegistration(isInvalid) {
  const invalidFields = useContext(InvalidFieldsContext);
  const fieldRef = useRef(null);

  useEffect(() => {
    if (!isInvalid || !invalidFields) {
      return undefined;
    }
    const fieldView = fieldRef.current;
    invalidFields.add(fieldView);
    return () => {
      invalidFields.delete(fieldView);
    };
  }, [isInvalid, invalidFields]);

  return fieldRef;
}

function measureTopOffset(view, ancestorView) {
  return new Promise((resolve) => view.measureLayout(ancestorView, (_left, top) => resolve(top)));
}

/** Scrolls to the topmost invalid field after each submit. Focus alone would reveal only a text field. */
export function useScrollToInvalidField(submitCount) {
  const [invalidFields] = useState(() => new Set());
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  useEffect(() => {
    if (invalidFields.size === 0) {
      return;
    }
    const measurements = [...invalidFields].map((view) => measureTopOffset(view, contentRef.current));
    Promise.all(measurements).then((offsets) =>
      scrollViewRef.current?.scrollTo({ y: Math.min(...offsets) - spacing.lg }),
    );
  }, [submitCount, invalidFields]);

  return { invalidFields, scrollViewRef, contentRef };
}
