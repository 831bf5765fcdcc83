import { useMutation } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { useState } from 'react';

import { ScannerFrame } from '@/components/onboarding/ScannerFrame';
import {
  Avatar,
  ListRow,
  Notice,
  RowGroup,
  ScrollContent,
  Section,
  SegmentedControl,
  SwitchRow,
} from '@/components/ui';
import type { QrScanner, QrScannerViewProps } from '@/services/native/QrScanner';

import { issueEnrollmentCode } from './devServer';

// A phone reaches the servers at the address from which it loaded the bundle.
const HOSTNAME = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
// The screenshot tests open the preview with `?serverPort=`, to use servers of their own.
const LIVE_PORT = Number(
  new URLSearchParams(globalThis.location?.search).get('serverPort') ?? 8000,
);
const LIVE_HOST = `http://${HOSTNAME}:${LIVE_PORT}`;

const SERVER_OPTIONS = [
  { value: LIVE_HOST, label: 'Live server' },
  { value: `http://${HOSTNAME}:${LIVE_PORT + 1}`, label: 'Test server' },
];

const DEMO_USERS = [
  { email: 'maya@harbor.example', displayName: 'Maya Chen', description: 'Manager' },
  {
    email: 'omar@harbor.example',
    displayName: 'Omar Haddad',
    description: "Employee in Maya's team",
  },
  { email: 'aylin@harbor.example', displayName: 'Aylin Demir', description: 'HR' },
  { email: 'priya@harbor.example', displayName: 'Priya Nair', description: 'On leave today' },
  {
    email: 'jonas@harbor.example',
    displayName: 'Jonas Berg',
    description: "Maya's manager, covering for Marek",
  },
];

/** Replaces the camera with a list of demo users, whose real enrollment codes it "scans". */
export const demoQrScanner: QrScanner = {
  requestPermission: async () => true,
  View: DemoScannerView,
};

function DemoScannerView({ onScan }: QrScannerViewProps) {
  const [host, setHost] = useState(LIVE_HOST);
  const [isPreapproved, setIsPreapproved] = useState(true);
  const [isFrameShown, setIsFrameShown] = useState(false);
  const codeRequest = useMutation({
    mutationFn: (email: string) => issueEnrollmentCode(host, email, { isPreapproved }),
    onSuccess: (code) => onScan(JSON.stringify({ host, code })),
  });

  if (isFrameShown) return <ScannerFrame />;
  return (
    <ScrollContent>
      <SegmentedControl options={SERVER_OPTIONS} selectedValue={host} onSelect={setHost} />
      <Section title="Scan a demo user's code">
        <RowGroup>
          {DEMO_USERS.map(({ email, displayName, description }) => (
            <ListRow
              key={email}
              leading={<Avatar user={{ id: email, displayName }} />}
              title={displayName}
              subtitle={description}
              disabled={codeRequest.isPending}
              onPress={() => codeRequest.mutate(email)}
            />
          ))}
        </RowGroup>
      </Section>
      {codeRequest.isError && <Notice tone="danger" message={`${host} issued no code.`} />}
      <RowGroup>
        <SwitchRow
          title="Approve automatically"
          subtitle="Turn off to approve this phone in the portal."
          isOn={isPreapproved}
          onChange={setIsPreapproved}
        />
        <ListRow title="Scan an unrelated QR code" onPress={() => onScan('WIFI:S:Guests;;')} />
        <ListRow title="Show the camera frame" onPress={() => setIsFrameShown(true)} />
      </RowGroup>
    </ScrollContent>
  );
}
