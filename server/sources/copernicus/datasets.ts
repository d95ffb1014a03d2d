import type { DatasetReference } from "./catalogue";

export interface Dataset extends DatasetReference {
  variables: string[];
  /** The number of future days at the end of the time axis. */
  forecastDayCount?: number;
}

export const DATASETS = {
  secchi: {
    productId: "OCEANCOLOUR_GLO_BGC_L3_NRT_009_101",
    datasetId: "cmems_obs-oc_glo_bgc-transp_nrt_l3-multi-4km_P1D",
    variables: ["ZSD"],
  },
  secchiMultiYear: {
    productId: "OCEANCOLOUR_GLO_BGC_L3_MY_009_103",
    datasetId: "cmems_obs-oc_glo_bgc-transp_my_l3-multi-4km_P1D",
    variables: ["ZSD"],
  },
  secchiMonthly: {
    productId: "OCEANCOLOUR_GLO_BGC_L4_MY_009_104",
    datasetId: "cmems_obs-oc_glo_bgc-transp_my_l4-multi-4km_P1M",
    variables: ["ZSD"],
  },
  chlorophyllL3: {
    productId: "OCEANCOLOUR_GLO_BGC_L3_NRT_009_101",
    datasetId: "cmems_obs-oc_glo_bgc-plankton_nrt_l3-multi-4km_P1D",
    variables: ["CHL"],
  },
  chlorophyllL4: {
    productId: "OCEANCOLOUR_GLO_BGC_L4_NRT_009_102",
    datasetId: "cmems_obs-oc_glo_bgc-plankton_nrt_l4-gapfree-multi-4km_P1D",
    variables: ["CHL"],
  },
  chlorophyllL4MultiYear: {
    productId: "OCEANCOLOUR_GLO_BGC_L4_MY_009_104",
    datasetId: "cmems_obs-oc_glo_bgc-plankton_my_l4-gapfree-multi-4km_P1D",
    variables: ["CHL"],
  },
  odyssea: {
    productId: "SST_GLO_SST_L3S_NRT_OBSERVATIONS_010_010",
    datasetId: "IFREMER-GLOB-SST-L3-NRT-OBS_FULL_TIME_SERIE",
    variables: ["adjusted_sea_surface_temperature", "quality_level"],
  },
  ostia: {
    productId: "SST_GLO_SST_L4_NRT_OBSERVATIONS_010_001",
    datasetId: "METOFFICE-GLO-SST-L4-NRT-OBS-SST-V2",
    variables: ["analysed_sst"],
  },
  currents: {
    productId: "GLOBAL_ANALYSISFORECAST_PHY_001_024",
    datasetId: "cmems_mod_glo_phy-cur_anfc_0.083deg_P1D-m",
    variables: ["uo", "vo"],
    forecastDayCount: 9,
  },
} satisfies Record<string, Dataset>;
