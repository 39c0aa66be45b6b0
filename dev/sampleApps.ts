import type { AppOptions } from '../test/fakes/phoneActions'

/** A coloured tile with one outline, drawn on a 24 by 24 grid. */
function drawIcon(color: string, outline: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-9 -9 42 42"><rect x="-9" y="-9" width="42" height="42" fill="${color}"/><path d="${outline}" fill="none" stroke="white" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/></svg>`
  return `data:image/svg+xml;base64,${btoa(svg)}`
}

export const SAMPLE_APPS = {
  voiceMemo: {
    packageName: 'org.example.voicememo',
    label: 'Voice Memo',
    iconUri: drawIcon('#E5484D', 'M4 10v4M8 6v12M12 3v18M16 8v8M20 11v2'),
  },
  chatter: {
    packageName: 'org.example.chatter',
    label: 'Chatter',
    iconUri: drawIcon('#1FA463', 'M4 5h16v11H10l-4 4v-4H4z'),
  },
  huddle: {
    packageName: 'org.example.huddle',
    label: 'Huddle',
    iconUri: drawIcon('#2F7CF6', 'M3 7h12v10H3zM15 11l6-3v8l-6-3'),
  },
  torch: {
    packageName: 'org.example.torch',
    label: 'Bright Torch',
    iconUri: drawIcon('#F59E0B', 'M7 3h10v4l-3 4v10h-4V11L7 7zM12 14v2'),
  },
  keyboard: {
    packageName: 'org.example.keys',
    label: 'Tap Keys',
    iconUri: drawIcon(
      '#8457E5',
      'M3 6h18v12H3zM7 10h.1M12 10h.1M17 10h.1M8 14h8'
    ),
  },
  camera: {
    packageName: 'org.example.camera',
    label: 'Camera',
    micGranted: false,
    iconUri: drawIcon(
      '#475069',
      'M3 8h4l2-3h6l2 3h4v11H3zM9 13a3 3 0 1 0 6 0a3 3 0 1 0-6 0'
    ),
  },
  wayfinder: {
    packageName: 'org.example.maps',
    label: 'Wayfinder',
    micGranted: false,
    iconUri: drawIcon('#0E9AA7', 'M4 11l16-7-7 16-2-7z'),
  },
  calculator: {
    packageName: 'org.example.calculator',
    label: 'Calculator',
    requestsMicrophone: false,
  },
} satisfies Record<string, AppOptions>

/** Not installed at first: for the "New" mark and for long text. */
export const LONG_NAME_APP = {
  packageName: 'org.example.transcriber.professional.international',
  label: 'Smart Meeting Transcriber & Voice Notes Pro – Unlimited Edition',
  iconUri: drawIcon('#D6409F', 'M5 6h14M5 12h14M5 18h8'),
} satisfies AppOptions
