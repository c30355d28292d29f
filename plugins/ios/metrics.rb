# ML Kit hands its usage metrics to GoogleDataTransport, which is compiled from source. Only these
# two files of it send anything. The first registers itself when the app loads and nothing else
# names it, so without them events are stored, never sent, and expire after seven days.
METRICS_UPLOADER = %w[GDTCCTUploader.m GDTCCTUploadOperation.m].freeze

def remove_metrics_uploader(installer)
  transports = installer.pods_project.targets.select { |target| target.name == 'GoogleDataTransport' }
  compiled = transports.flat_map { |target| target.source_build_phase.files }
  uploader = compiled.select { |file| METRICS_UPLOADER.include?(file.display_name) }
  unless uploader.map(&:display_name).sort == METRICS_UPLOADER.sort
    raise "GoogleDataTransport's uploader was not found, so it cannot be removed. See docs/privacy.md."
  end

  uploader.each(&:remove_from_project)
end
