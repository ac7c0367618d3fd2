from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape


def create_template_environment(package_name: str) -> Environment:
    return Environment(
        loader=PackageLoader(package_name),
        autoescape=select_autoescape(["html.jinja"]),
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
