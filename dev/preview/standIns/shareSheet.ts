import type { ShareSheet } from '../../../src/devices/ShareSheet';

async function save(content: Blob, name: string): Promise<void> {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** What a phone would offer to other apps, the browser saves. */
export const shareSheet: ShareSheet = {
  shareText: text => save(new Blob([text], { type: 'text/plain' }), 'Shared text.txt'),

  async download({ url, headers, name }) {
    const response = await fetch(url, { headers });
    const content = await response.blob();
    return {
      status: response.status,
      body: response.ok ? undefined : await content.text(),
      share: () => save(content, name),
    };
  },
};
