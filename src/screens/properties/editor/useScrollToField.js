import { useRef } from 'react';
import { Keyboard } from 'react-native';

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

    registerField: (name) => (view) => {
      fieldViewsRef.current[name] = view;
    },

    async scrollToFirstField(names) {
      Keyboard.dismiss();
      const offsets = await Promise.all(names.map(measureOffset));
      scrollRef.current?.scrollTo({ y: Math.min(...offsets) });
    },
  };
}
