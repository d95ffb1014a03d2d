import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { getRampFraction, type ColorRamp } from "@core/colorRamps";

const RAMP_HEIGHT = 10;

function createRampUri(ramp: ColorRamp): string {
  const stops = ramp.stops.map(
    ({ value, color }) => `<stop offset="${getRampFraction(ramp, value)}" stop-color="${color}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="10" viewBox="0 0 320 10" preserveAspectRatio="none">
    <defs><linearGradient id="ramp">${stops.join("")}</linearGradient></defs>
    <rect width="320" height="10" fill="url(#ramp)"/>
  </svg>`;
  // Android's image loader accepts only base64 data URIs.
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

export function RampImage({ ramp }: { ramp: ColorRamp }) {
  return (
    <Image source={{ uri: createRampUri(ramp) }} contentFit="fill" alt="" style={styles.ramp} />
  );
}

const styles = StyleSheet.create({
  ramp: { height: RAMP_HEIGHT, borderRadius: RAMP_HEIGHT / 2 },
});
