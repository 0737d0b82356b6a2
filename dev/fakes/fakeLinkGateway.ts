import type {LinkGateway} from '../../src/gateways/LinkGateway';

export interface FakeLinkGateway extends LinkGateway {
  /** `openSettings` is recorded as "app-settings:". */
  openedUrls: string[];
}

export function createFakeLinkGateway(): FakeLinkGateway {
  const openedUrls: string[] = [];
  async function openUrl(url: string): Promise<void> {
    openedUrls.push(url);
  }
  return {openedUrls, openUrl, openSettings: () => openUrl('app-settings:')};
}
