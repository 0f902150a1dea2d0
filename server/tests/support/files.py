def list_stored_files(resources):
    return [path for path in resources.settings.file_directory.rglob("*") if path.is_file()]
