import type { Assets } from '../ports';

export interface AssetFolder {
  read: <Content>(name: string, decode: (text: string) => Content) => Promise<Content>;
  json: <Content>(name: string) => Promise<Content>;
}

/** Reads and decodes each file of a folder once, when it is first needed. A read that fails is tried again. */
export function openFolder(assets: Assets, folder: string): AssetFolder {
  const opened = new Map<string, Promise<unknown>>();

  function read<Content>(name: string, decode: (text: string) => Content): Promise<Content> {
    if (!opened.has(name)) {
      const content = assets.read(`${folder}/${name}`).then(decode);
      opened.set(name, content);
      content.catch(() => opened.delete(name));
    }
    return opened.get(name) as Promise<Content>;
  }

  return { read, json: <Content>(name: string) => read(name, text => JSON.parse(text) as Content) };
}
