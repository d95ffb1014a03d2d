import which from "which";

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    which.sync("chromium", { nothrow: true }) ??
    which.sync("chromium-browser", { nothrow: true });
  if (!executablePath) throw new Error("Chromium is not on PATH: install it or set CHROMIUM_PATH");
  return executablePath;
}

/** SwiftShader gives headless Chromium the WebGL that the chart page needs. */
export function getChromiumLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: ["--use-angle=swiftshader", "--enable-unsafe-swiftshader", "--disable-quic"],
  };
}
