import { chromium, type Browser } from 'playwright-core';
import which from 'which';

/** Launches the browser that `CHROMIUM_PATH` names, by default the `chromium` on `PATH`. */
export async function launchChromium(): Promise<Browser> {
  const command = process.env.CHROMIUM_PATH ?? 'chromium';
  const executablePath = await which(command, { nothrow: true });
  if (!executablePath) {
    throw new Error(`Executable '${command}' not found. Set CHROMIUM_PATH to a Chromium or Chrome executable.`);
  }
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
}
