import { SECOND } from '@duckrow/domain/time/instants';
import { previewOptions } from './preview-options';

const BANNER_STYLE = `position: fixed; inset: 6px 6px auto; z-index: 10000; max-width: 420px; margin: auto; padding: 10px 16px;
  border: 0; border-radius: 16px; background: #2a2624; color: white; font: 14px/20px system-ui; text-align: start;
  white-space: pre-line; cursor: pointer`;

/** Shows what a phone would show outside the app, such as a notification. */
export function showBanner({ title, body }: { title: string; body: string }, onTap?: () => void): void {
  if (!previewOptions.showsBanners) return;
  const banner = document.createElement('button');
  banner.style.cssText = BANNER_STYLE;
  banner.textContent = `${title}\n${body}`;
  banner.onclick = () => {
    banner.remove();
    onTap?.();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), 5 * SECOND);
}
