import { act } from '@testing-library/react-native';
import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/**
 * A map page that draws nothing and speaks the protocol. `shown` and the actions concern the map
 * that was opened last.
 */
export function createFakeMap({ hasWebGl = true } = {}) {
  const pages = [];
  const send = (page, message) => page.props.onMessage(JSON.stringify(message));

  function MapHost({ ref, ...props }) {
    const [page] = useState({ input: {}, messages: [], props });
    useImperativeHandle(ref, () => ({
      post(text) {
        page.messages.push(JSON.parse(text));
        Object.assign(page.input, page.messages.at(-1));
        if (page.messages.length === 1) send(page, { type: 'drawn' });
      },
    }));
    useEffect(() => void Object.assign(page, { props }));
    useEffect(() => {
      pages.push(page);
      send(page, { type: hasWebGl ? 'ready' : 'noWebGl' });
      return () => void pages.splice(pages.indexOf(page), 1);
    }, [page]);
    return <View accessible role="img" aria-label={props.title} />;
  }

  const say = message => act(async () => send(pages.at(-1), message));
  return {
    MapHost,
    /** Every part that the page has been told, with null for one taken away. */
    shown: () => pages.at(-1)?.input ?? {},
    messages: () => pages.at(-1)?.messages ?? [],
    say,
    longPress: point => say({ type: 'longPress', point }),
    kill: () => act(async () => pages.at(-1).props.onLost()),
  };
}
