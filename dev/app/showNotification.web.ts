import type * as phone from './showNotification';

const displayDurationMs = 20_000;

export const showNotification: typeof phone.showNotification = ({ title, body }, onOpen) => {
  const banner = document.createElement('button');
  banner.textContent = `${title}\n${body}`;
  banner.ariaLabel = `Notification: ${title}`;
  banner.style.cssText = `position: fixed; z-index: 10000; inset: 6px 56px auto; margin: auto; max-width: 360px;
    padding: 10px 16px; border: 0; border-radius: 16px; background: black; color: white; cursor: pointer;
    font: 14px/20px system-ui; text-align: left; white-space: pre-line`;
  banner.addEventListener('click', () => {
    banner.remove();
    onOpen();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), displayDurationMs);
};
