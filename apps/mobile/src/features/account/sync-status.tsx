import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Inset } from '@/ui/layout';
import { Press } from '@/ui/press';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { count } from '@/ui/words';
import { useAccount, useRecords } from './context';

const STALLED = {
  offline: { icon: 'cloud-off-outline', word: 'Offline', title: 'You are offline' },
  retrying: { icon: 'cloud-alert-outline', word: 'Not synced', title: 'Can’t reach the server' },
} as const;

/** For a tab's header. It shows nothing while sync is working. */
export function SyncStatus() {
  const stalled = useRecords(({ status }) => (status === 'offline' || status === 'retrying' ? status : null));
  return stalled && <Stalled {...STALLED[stalled]} />;
}

function Stalled({ icon, word, title }: (typeof STALLED)[keyof typeof STALLED]) {
  const { records } = useAccount();
  const unsent = useRecords((view) => view.unsent);
  const [open, setOpen] = useState(false);
  const [trying, setTrying] = useState(false);
  const lines = unsent > 0 ? [word, `${unsent} waiting`] : [word];

  async function tryNow() {
    setTrying(true);
    await records.sync();
    setTrying(false);
  }

  return (
    <>
      <Press aria-label={lines.join(', ')} onPress={() => setOpen(true)} style={styles.status}>
        <Text variant="small" colour="muted" maxFontSizeMultiplier={1.2} style={styles.words}>
          {lines.join('\n')}
        </Text>
        <Icon name={icon} size={20} colour="muted" />
      </Press>
      {open && (
        <Sheet
          title={title}
          onClose={() => setOpen(false)}
          footer={<Button label="Try now" busy={trying} onPress={tryNow} />}
        >
          <Inset>
            <Text>Scanning, your collection and your routines all keep working.</Text>
            <Text>
              {unsent > 0
                ? `${count(unsent, 'change is', 'changes are')} saved on this phone, and will be sent as soon as the server can be reached.`
                : 'Whatever you change is saved on this phone, and sent as soon as the server can be reached.'}
            </Text>
          </Inset>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingRight: 10 },
  words: { textAlign: 'right', fontSize: 13, lineHeight: 16 },
});
