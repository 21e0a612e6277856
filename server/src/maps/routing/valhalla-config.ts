/** A point further than this from every road is outside the map. Valhalla's default of 35 km gives false routes. */
export const MAX_ROAD_DISTANCE_M = 500;

const MATRIX_LIMITS = { max_matrix_distance: 0, max_matrix_location_pairs: 0 };

/**
 * The settings that Valhalla requires, those of services that Ringwell does not call included. Its own
 * generator needs Python.
 */
export function createValhallaConfig(graphDirectory: string) {
  return {
    logging: { type: "" },
    mjolnir: { tile_dir: graphDirectory, max_cache_size: 500_000_000 },
    loki: {
      actions: ["route"],
      service_defaults: {
        search_cutoff: MAX_ROAD_DISTANCE_M,
        radius: 0,
        minimum_reachability: 50,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1_000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: {},
    meili: { default: { breakage_distance: 2_000 } },
    service_limits: {
      auto: { max_distance: 1_000_000, max_locations: 2, ...MATRIX_LIMITS },
      pedestrian: {
        max_distance: 50_000,
        max_locations: 2,
        min_multimodal_walking_distance: 1,
        max_multimodal_walking_distance: 10_000,
        ...MATRIX_LIMITS,
      },
      skadi: { max_shape: 0, min_resample: 10 },
      isochrone: {
        max_contours: 0,
        max_time_contour: 0,
        max_distance: 0,
        max_locations: 0,
        max_distance_contour: 0,
      },
      trace: {
        max_distance: 0,
        max_gps_accuracy: 0,
        max_search_radius: 0,
        max_shape: 0,
        max_alternates: 0,
        max_alternates_shape: 0,
      },
      max_exclude_locations: 0,
      max_exclude_polygons_length: 0,
      max_reachability: 100,
      max_radius: 200,
      max_alternates: 0,
    },
  };
}
