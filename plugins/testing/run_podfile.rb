# Runs a Podfile against a stand-in for CocoaPods, and prints what it asked for and left compiled.
# Usage: ruby run_podfile.rb <Podfile> <JSON map of each pod to its source files>
require 'json'

BuildFile = Struct.new(:display_name, :siblings) do
  def remove_from_project
    siblings.delete_if { |file| file.equal?(self) }
  end
end

targets = JSON.parse(ARGV[1]).map do |name, sources|
  files = []
  sources.each { |source| files << BuildFile.new(source, files) }
  Struct.new(:name, :source_build_phase).new(name, Struct.new(:files).new(files))
end
INSTALLER = Struct.new(:pods_project).new(Struct.new(:targets).new(targets))
PODS = {}

module Pod
  Config = Struct.new(:instance).new(Struct.new(:installation_root).new('.'))
end

class Podfile
  %i[require platform prepare_react_native_project! use_expo_modules! use_native_modules!
     use_react_native! react_native_post_install].each { |name| define_method(name) { |*| {} } }

  def pod(name, *versions)
    PODS[name] = versions
  end

  def target(_name)
    yield
  end

  def post_install
    yield INSTALLER
  end
end

Dir.chdir(File.dirname(ARGV[0]))
Podfile.new.instance_eval(File.read(ARGV[0]), ARGV[0])
compiled = targets.to_h { |target| [target.name, target.source_build_phase.files.map(&:display_name)] }
puts JSON.generate(pods: PODS, compiled: compiled)
