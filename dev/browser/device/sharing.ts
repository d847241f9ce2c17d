import type { Device } from '@oddjobs/app/src/device/device';
import { showToast } from '@oddjobs/app/src/ui/toast';

function followLink(link: Partial<HTMLAnchorElement>) {
  Object.assign(document.createElement('a'), link).click();
  return Promise.resolve();
}

export const shareFile: Device['shareFile'] = ({ name, mimeType, text }) =>
  followLink({ download: name, href: URL.createObjectURL(new Blob([text], { type: mimeType })) });

export const shareText: Device['shareText'] = async (text) => {
  await navigator.clipboard.writeText(text);
  showToast.success('Copied. A phone opens its share sheet');
};

export const openUrl: Device['openUrl'] = async (url) => {
  if (url.startsWith('http')) await followLink({ href: url, target: '_blank' });
  else showToast.success(`A phone opens ${url}`);
};
