// Text for the scanner.

export const scannerText = {
  title: 'Scan',
  hint: "Point the camera at a unit's label",
  torchOn: 'Turn torch on',
  torchOff: 'Turn torch off',
  manualField: 'Type a serial number',
  shortManualField: 'Serial',
  submitCode: 'Find unit',
  openSettings: 'Open Settings',
  cameraDenied: {
    title: 'Camera access is off',
    message: "Cellhaul needs the camera to read a unit's label. Allow it in Settings, or type the serial number below.",
  },
  registerUnit: 'Register this unit',
  scanAgain: 'Scan again',
  failures: {
    unregistered: { title: 'Not registered', message: 'No unit has this code.' },
    notAssigned: {
      title: "This unit isn't assigned to you",
      message: 'Ask your operations coordinator or project manager to assign it.',
    },
    notCached: {
      title: 'Not stored on this phone',
      message: "You're offline, and no unit on this phone has this code. Scan it again when you have a signal.",
    },
  },
};
