import { router, type NativeIntent } from "expo-router";

const CHART_LINK_PATTERN = /^photic:\/*(\?.*)?$/;

/**
 * The router pushes a link's screen onto the stack. A second chart would replace the first one's
 * page connection, so a link to the chart returns to the one that is already mounted.
 */
export const redirectSystemPath: NativeIntent["redirectSystemPath"] = ({ path, initial }) => {
  const match = CHART_LINK_PATTERN.exec(path);
  if (initial || !match) return path;

  const [, query = ""] = match;
  router.dismissTo(`/${query}`);
  return null;
};
