import { format } from 'date-fns/format';
import { useSyncExternalStore } from 'react';
import type { ReactElement } from 'react';
import type { PhoneOutput, PhoneStore } from '../phone/phoneStore';

const OUTPUT_LABELS: Record<PhoneOutput['kind'], string> = {
  notification: 'Notification',
  scheduledNotification: 'Scheduled notification',
  sharedText: 'Share sheet',
  sharedFile: 'Share sheet',
  copiedText: 'Clipboard',
  crashReport: 'Crash report',
  openedSettings: 'System settings',
};

interface OutputContentProps {
  output: PhoneOutput;
  onNotificationPress(url: string): void;
}

function OutputContent({
  output,
  onNotificationPress,
}: OutputContentProps): ReactElement {
  if ('notification' in output) {
    const { title, body, url } = output.notification;
    return (
      <button type="button" onClick={() => onNotificationPress(url)}>
        {title}
        <p>{body}</p>
        {'timestampMs' in output && <p>{format(output.timestampMs, 'PPp')}</p>}
      </button>
    );
  }
  if (output.kind === 'sharedFile') {
    const { fileName, mimeType, text } = output.file;
    return (
      <a
        download={fileName}
        href={`data:${mimeType},${encodeURIComponent(text)}`}
      >
        {fileName}
      </a>
    );
  }
  if (output.kind === 'openedSettings') {
    return <pre>Change the permission under Phone settings.</pre>;
  }
  return <pre>{output.text}</pre>;
}

interface OutputSectionProps {
  phoneStore: PhoneStore;
}

export default function OutputSection({
  phoneStore,
}: OutputSectionProps): ReactElement {
  const { outputs } = useSyncExternalStore(
    phoneStore.subscribe,
    phoneStore.getState,
  );

  return (
    <section className="outputs">
      <h2>Shown by the phone</h2>
      {outputs.length === 0 && (
        <p>Notifications, shared items and copied text appear here.</p>
      )}
      <ul>
        {outputs.map((output, index) => (
          <li key={index}>
            <p>{OUTPUT_LABELS[output.kind]}</p>
            <OutputContent
              output={output}
              onNotificationPress={url =>
                phoneStore.sendInput('notificationPress', url)
              }
            />
          </li>
        ))}
      </ul>
    </section>
  );
}
