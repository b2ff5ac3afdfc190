import { type ReactElement, type ReactNode, useState } from 'react'
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native'
import { DAY_MS, HOUR_MS } from '@/domain/calendar'
import type { DevEnvironment } from './dev-environment'
import { BILLING_MODES } from './fake-billing'
import { FAULTS, type Fault } from './faults'
import { SCENARIOS, type ScenarioName } from './scenarios/registry'

const CLOCK_STEPS_MS = {
  '+1 hour': HOUR_MS,
  '+6 hours': 6 * HOUR_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
  '−1 day': -DAY_MS,
}

const FAULT_LABELS: Record<Fault, string> = {
  open: 'database does not open',
  write: 'writes fail',
  render: 'species page throws',
}

interface DevMenuProps {
  environment: DevEnvironment
  onSelectScenario(name: ScenarioName): void
  /** Remounts the app, which opens the database again. */
  onRelaunch(): void
}

/** It renders outside the app's providers, so it uses neither the theme nor the language tables. */
export function DevMenu({ environment, onSelectScenario, onRelaunch }: DevMenuProps): ReactElement {
  const { clock } = environment.services
  // The time on display while the menu is open; null while it is closed.
  const [time, setTime] = useState<number | null>(null)
  const [billingMode, setBillingMode] = useState(environment.getBillingMode)
  const [activeFault, setActiveFault] = useState(environment.getFault)

  if (time === null) {
    return (
      <Pressable
        testID="dev-menu-launcher"
        role="button"
        aria-label="Open the developer menu"
        hitSlop={12}
        style={styles.launcher}
        onPress={() => setTime(clock.getTime())}
      >
        <View style={styles.launcherHandle} />
      </Pressable>
    )
  }

  return (
    <Modal transparent onRequestClose={() => setTime(null)}>
      <Pressable
        role="button"
        aria-label="Close the developer menu"
        style={styles.backdrop}
        onPress={() => setTime(null)}
      />
      <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
        <Section title={`Clock: ${new Date(time).toLocaleString('en-GB')}`}>
          {Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) => (
            <Option
              key={label}
              label={label}
              onPress={() => {
                environment.advanceClock(durationMs)
                setTime(clock.getTime())
              }}
            />
          ))}
        </Section>
        <Section title="Store answer">
          {BILLING_MODES.map((mode) => (
            <Option
              key={mode}
              label={mode}
              isSelected={mode === billingMode}
              onPress={() => {
                environment.setBillingMode(mode)
                setBillingMode(mode)
              }}
            />
          ))}
        </Section>
        <Section title="Fault">
          {[null, ...FAULTS].map((fault) => (
            <Option
              key={fault ?? 'none'}
              label={fault ? FAULT_LABELS[fault] : 'none'}
              isSelected={fault === activeFault}
              onPress={() => {
                environment.setFault(fault)
                setActiveFault(fault)
                if (fault === 'open') onRelaunch()
              }}
            />
          ))}
        </Section>
        <Section title="Replace the save with a scenario">
          {(Object.keys(SCENARIOS) as ScenarioName[]).map((name) => (
            <Option key={name} label={name} onPress={() => onSelectScenario(name)} />
          ))}
        </Section>
      </ScrollView>
    </Modal>
  )
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      <View style={styles.options}>{children}</View>
    </View>
  )
}

interface OptionProps {
  label: string
  isSelected?: boolean
  onPress(): void
}

function Option({ label, isSelected, onPress }: OptionProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      style={[styles.option, isSelected && styles.selectedOption]}
      onPress={onPress}
    >
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  launcher: { position: 'absolute', right: 0, top: '45%', paddingLeft: 10, paddingRight: 2 },
  launcherHandle: { width: 5, height: 48, borderRadius: 3, backgroundColor: '#80808099' },
  backdrop: { flex: 1, backgroundColor: '#00000040' },
  panel: { flexGrow: 0, maxHeight: '65%', backgroundColor: '#1C211D' },
  panelContent: { gap: 20, padding: 20, paddingBottom: 48 },
  section: { gap: 10 },
  title: { color: '#FFFFFF', fontSize: 15, fontWeight: '700' },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: 22,
    backgroundColor: '#353D36',
  },
  selectedOption: { backgroundColor: '#4A7529' },
  label: { color: '#FFFFFF', fontSize: 14 },
})
