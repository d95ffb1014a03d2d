import type { settings } from "@/i18n/en/settings";
import type { IconName } from "@/ui/iconSymbols";

export interface CreditLink {
  title: string;
  url: string;
}

export interface Credit {
  provider: string;
  subject: keyof typeof settings.sources.subjects;
  icon: IconName;
  attribution: string;
  links: CreditLink[];
}

/** The providers prescribe these names and attributions, so they are not translated. */
export const CREDITS: Credit[] = [
  {
    provider: "Copernicus Marine Service",
    subject: "ocean",
    icon: "visibility",
    attribution: "Generated using E.U. Copernicus Marine Service Information",
    links: [
      { title: "Ocean Colour L3", url: "https://doi.org/10.48670/moi-00278" },
      { title: "Ocean Colour L4", url: "https://doi.org/10.48670/moi-00279" },
      { title: "Ocean Colour L3, multi-year", url: "https://doi.org/10.48670/moi-00280" },
      { title: "Ocean Colour L4, multi-year", url: "https://doi.org/10.48670/moi-00281" },
      { title: "ODYSSEA temperature", url: "https://doi.org/10.48670/moi-00164" },
      { title: "OSTIA temperature", url: "https://doi.org/10.48670/moi-00165" },
      { title: "Global Ocean Physics", url: "https://doi.org/10.48670/moi-00016" },
    ],
  },
  {
    provider: "NASA",
    subject: "imagery",
    icon: "satellite",
    attribution:
      "We acknowledge the use of imagery provided by services from NASA's Global Imagery Browse Services (GIBS), part of NASA's Earth Science Data and Information System (ESDIS).",
    links: [{ title: "NASA Earthdata", url: "https://www.earthdata.nasa.gov" }],
  },
  {
    provider: "NOAA",
    subject: "depth",
    icon: "contours",
    attribution:
      "NOAA National Centers for Environmental Information, ETOPO 2022, doi:10.25921/fd45-gt74.",
    links: [{ title: "ETOPO 2022", url: "https://doi.org/10.25921/fd45-gt74" }],
  },
  {
    provider: "OpenStreetMap",
    subject: "coastlines",
    icon: "map",
    attribution: "© OpenStreetMap contributors",
    links: [{ title: "Open Database License", url: "https://www.openstreetmap.org/copyright" }],
  },
  {
    provider: "GeoNames",
    subject: "towns",
    icon: "world",
    attribution: "Contains GeoNames data, under a Creative Commons Attribution licence.",
    links: [{ title: "GeoNames gazetteer", url: "https://www.geonames.org" }],
  },
  {
    provider: "Reef Life Survey",
    subject: "reports",
    icon: "compare",
    attribution:
      "Recorded by Reef Life Survey divers and published through the Australian Ocean Data Network, under a Creative Commons Attribution licence.",
    links: [{ title: "About the survey", url: "https://reeflifesurvey.com" }],
  },
];
