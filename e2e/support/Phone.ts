import type { CDPSession, FileChooser, Locator, Page } from '@playwright/test';
import type { PhoneOutput, PhoneState } from '../../dev/phone/phoneStore';
import { PHONE_STATE_KEY } from '../../dev/phone/phoneStore';
import { LARGE_DISPLAY } from './displays';
import type { Display } from './displays';
import { PhoneNetwork } from './PhoneNetwork';
import type { TestPlayer } from './TestServer';

export interface LaunchOptions extends Partial<PhoneState> {
  /** The signed-in player. Without one, the app starts as a new installation. */
  player?: TestPlayer;
  /** The link that launches the app: a URL, or the path after `homefelt://`. */
  link?: string;
}

function toUrl(link: string): string {
  return link.includes('://') ? link : `homefelt://${link}`;
}

/** One simulated phone: the preview's phone page in a browser context of its own. */
export class Phone {
  readonly network: PhoneNetwork;

  constructor(
    readonly page: Page,
    private readonly devTools: CDPSession,
    private readonly serverOrigin: string,
  ) {
    this.network = new PhoneNetwork(page, serverOrigin);
  }

  /** The first launch. `restartApp` starts the app again. */
  async launchApp({
    player,
    link,
    ...overrides
  }: LaunchOptions = {}): Promise<void> {
    const initialState: Partial<PhoneState> = {
      credentials: player && { userId: player.id, authToken: player.authToken },
      launchUrl: link && toUrl(link),
      notificationPermission: 'granted',
      ...overrides,
    };
    await this.page.addInitScript(
      ({ key, value }) => {
        if (sessionStorage.getItem(key) === null) {
          sessionStorage.setItem(key, value);
        }
      },
      { key: PHONE_STATE_KEY, value: JSON.stringify(initialState) },
    );
    await this.setDisplay(LARGE_DISPLAY);
    await this.page.goto(`phone.html?server=${this.serverOrigin}`);
  }

  async restartApp(link?: string): Promise<void> {
    await this.updateState({ launchUrl: link ? toUrl(link) : null });
    await this.page.reload();
  }

  async setDisplay({ viewport, insets }: Display): Promise<void> {
    await this.devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await this.page.setViewportSize(viewport);
  }

  /** Changes permissions, the foreground state or any other field while the app runs. */
  async updateState(changes: Partial<PhoneState>): Promise<void> {
    await this.page.evaluate(
      state => window.phoneStore.updateState(state),
      changes,
    );
  }

  async setAirplaneMode(isAirplaneMode: boolean): Promise<void> {
    await this.updateState({ isAirplaneMode });
  }

  async openLink(link: string): Promise<void> {
    await this.page.evaluate(
      url => window.phoneStore.sendInput('link', url),
      toUrl(link),
    );
  }

  async scanCode(text: string): Promise<void> {
    await this.page.getByTestId('fake-camera').waitFor();
    await this.page.evaluate(
      code => window.phoneStore.sendInput('scan', code),
      text,
    );
  }

  /** Waits for a displayed notification, then presses the newest one. */
  async pressNotification(): Promise<void> {
    await this.page.waitForFunction(() => {
      const { outputs } = window.phoneStore.getState();
      const displayed = outputs.find(output => output.kind === 'notification');
      if (displayed) {
        window.phoneStore.sendInput(
          'notificationPress',
          displayed.notification.url,
        );
      }
      return displayed;
    });
  }

  /** Presses `button`, which opens the file picker, and picks `file`. */
  async pickFile(
    button: Locator,
    file: Parameters<FileChooser['setFiles']>[0],
  ): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      button.click(),
    ]);
    await fileChooser.setFiles(file);
  }

  /** Notifications, shared items, copied text and crash reports, newest first. */
  getOutputs(): Promise<PhoneOutput[]> {
    return this.page.evaluate(() => window.phoneStore.getState().outputs);
  }
}
