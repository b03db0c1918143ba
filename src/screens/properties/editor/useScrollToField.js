import { useCallback, useRef } from 'react';
import { Keyboard } from 'react-native';
import { spacing } from '../../../theme/index.js';

/**
 * Scrolls a form to the topmost of some fields. `scrollRef` goes on the scroll view, `contentRef`
 * on its content, and `registerField(name)` is the ref of the view around a field.
 */
export function useScrollToField() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const fieldViewsRef = useRef({});

  function measureOffset(name) {
    return new Promise((resolve) => {
      fieldViewsRef.current[name].measureLayout(contentRef.current, (_, y) => resolve(y));
    });
  }

  return {
    scrollRef,
    contentRef,

    registerField: useCallback(
      (name) => (view) => {
        fieldViewsRef.current[name] = view;
      },
      [],
    ),

    scrollToFirstField(names) {
      Keyboard.dismiss();
      Promise.all(names.map(measureOffset)).then((offsets) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...offsets) - spacing.lg) }),
      );
    },
  };
}
