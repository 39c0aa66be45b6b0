export const RECORDER = {
  packageName: 'org.example.recorder',
  label: 'Recorder',
  micGranted: true,
}

export const MESSENGER = {
  packageName: 'org.example.messenger',
  label: 'Messenger',
  micGranted: true,
}

export const CALCULATOR = {
  packageName: 'org.example.calculator',
  label: 'Calculator',
  requestsMicrophone: false,
}
